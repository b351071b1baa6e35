import numpy as np
import pytest

from raseed.extraction.ocr.arabic_correction import correct_arabic_words, merge_words
from raseed.extraction.ocr.ctc import Character, Transcript, decode_frames
from raseed.extraction.ocr.tesseract import Word, read_words
from tests.extraction.reading.documents import ARABIC_ROWS, ROW_HEIGHT, draw_receipt


def create_transcript(visual_text, probability):
    return Transcript([Character(character, probability, 0) for character in visual_text])


def test_only_a_blank_frame_separates_repeated_characters():
    frames = np.eye(3, dtype=np.float32)[[2, 2, 1, 1, 0, 1]]

    assert decode_frames(frames, ["", "0", "1"]).text == "100"


def test_weakest_digit_sets_the_digit_confidence():
    characters = [*create_transcript("Total 276.0", 1).characters, Character("8", 0.25, 1)]

    assert Transcript(characters).digit_confidence == 0.5


@pytest.mark.parametrize(
    ("text", "probability", "words", "expected"),
    [
        pytest.param("الصاقي", 0.5, [Word("الصافي", 0.8)], "الصافي", id="uncertain letter"),
        pytest.param("الضربة", 0.5, [Word("الضريبة", 0.8)], "الضريبة", id="dropped letter"),
        pytest.param("الصافي", 0.99, [Word("الصاقي", 0.95)], "الصافي", id="certain letter"),
        pytest.param("الصافي", 0.5, [Word("الصاقي", 0.1)], "الصافي", id="uncertain word"),
        pytest.param("رقم", 0.5, [Word("ارقم", 0.8)], "رقم", id="table border"),
        pytest.param("رقم", 0.5, [Word("|1", 0.8)], "رقم", id="no letters"),
    ],
)
def test_merge_keeps_the_more_probable_letters(text, probability, words, expected):
    merged_transcript = merge_words(create_transcript(text[::-1], probability), words)

    assert merged_transcript.text[::-1] == expected


def test_tesseract_failure_leaves_the_transcripts_unchanged(monkeypatch):
    monkeypatch.setattr("raseed.extraction.ocr.tesseract.COMMAND", ["false"])
    transcripts = [create_transcript("ةروتاف", 0.5)]

    assert correct_arabic_words([np.zeros((32, 96), np.uint8)], transcripts) == transcripts


def test_tesseract_words_stay_with_their_crop():
    page = np.asarray(draw_receipt(ARABIC_ROWS))
    blank_crop, text_crop = page[:36, 440:610], page[3 * ROW_HEIGHT :][:36, 440:610]

    words_by_crop = read_words([blank_crop, text_crop])

    assert "الفاتورة" in [word.text for word in words_by_crop[1]]
