from raseed.extraction.ocr.models import ARABIC_RECOGNIZER_PATH, load_model


def test_model_is_loaded_once_per_process():
    first_session = load_model(ARABIC_RECOGNIZER_PATH)

    assert load_model(ARABIC_RECOGNIZER_PATH) is first_session
