"""Random receipt text: Arabic phrases, Latin words, and numbers in both digit systems."""

import random
import re
import string
import tomllib
from pathlib import Path

from raseed.extraction.parsing.text import has_arabic_letters

ARABIC_LETTERS = "ءآأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىي"
ARABIC_DIGITS = "٠١٢٣٤٥٦٧٨٩"
ALPHABET = ARABIC_LETTERS + ARABIC_DIGITS + string.digits + string.ascii_uppercase + ".,:/-%()#*"
TATWEEL = "ـ"
VOCABULARY = tomllib.loads(Path(__file__).with_name("vocabulary.toml").read_text("utf-8"))
MONTH_NAMES = VOCABULARY["month_names"]
LABELS = VOCABULARY["labels"] + MONTH_NAMES

_TO_ARABIC_DIGITS = str.maketrans(string.digits, ARABIC_DIGITS)
_TO_ARABIC_SEPARATORS = str.maketrans(".,%", "٫٬٪")
_TO_ALPHABET = str.maketrans("٫٬٪", ".,%", TATWEEL)
_JOINED_LETTER_PATTERN = re.compile("[بتثجحخسشصضطظعغفقكمنهي](?=[آ-ي])")


def read_dictionary(path: Path) -> list[str]:
    """Return the stems of the Hunspell dictionary at `path`."""
    return re.findall(rf"^[{ARABIC_LETTERS}]{{3,6}}\b", path.read_text("utf-8"), re.MULTILINE)


def generate_tokens(dictionary: list[str]) -> list[str]:
    """Return the tokens of one line from left to right. Each token has a single direction."""
    phrase = _generate_arabic_phrase(dictionary)
    separator = random.choice([" ", " ", " ", " :", " : ", ":", " - ", " / ", " #"])
    number = random.choice([_generate_number, _generate_arabic_number])()
    rate = random.choice(["15%", "%15", "١٥٪", "٪١٥", "%١٥", "5%", "%٥", number[:3]])
    weighted_layouts = [
        (40, [phrase]),
        (5, [separator.lstrip(), phrase]),
        (14, [number, separator, phrase]),
        (3, [random.choice(["ر.س", "ريال", "هـ", "م", phrase]), " ", number]),
        (2, ["(", rate, ") ", phrase]),
        (1, [rate, " ", phrase]),
        (1, ["(", phrase, ")"]),
        (3, [_generate_latin_word(), separator, phrase]),
        (1, [phrase, separator, _generate_latin_word()]),
        (12, [_generate_arabic_number()]),
        (2, [_generate_arabic_number(), random.choice([" ", " x "]), _generate_arabic_number()]),
        (5, [_generate_number()]),
        (6, [_generate_latin_word(), random.choice([" ", " ", ", ", "*"]), _generate_latin_word()]),
        (5, [_generate_latin_word(), random.choice([" ", ": ", "-", ". "]), number]),
    ]
    return _choose_layout(weighted_layouts)


def generate_number_tokens(dictionary: list[str]) -> list[str]:
    """Return a line of the hardest kind: Arabic-Indic numbers among words, and runs of zeros."""
    word, month = _generate_arabic_word(dictionary), random.choice(MONTH_NAMES)
    year, day = str(random.randint(2015, 2045)), str(random.randint(1, 31))
    time = f"{random.randint(0, 23):02}:{random.randint(0, 59):02}"
    numeric_date = random.choice("/-").join([year, f"{random.randint(1, 12):02}", day.zfill(2)])
    weighted_layouts = [
        (4, [year, " ", month, " ", day]),
        (2, [time, " ", year, " ", month, " ", day.zfill(2)]),
        (3, [month, " ", day, random.choice([" ", " :", " : "]), word]),
        (3, [word, " ", day]),
        (2, [time, " ", numeric_date][:: random.choice([1, -1])]),
        (3, [f"3{random.randrange(10**9):09}{random.choice('001')}0003"]),
        (5, [f"{10 ** random.uniform(0, 4):,.2f}".translate(_TO_ARABIC_SEPARATORS)]),
        (1, [random.choice(["AED", "SAR", "SR"]), " ", day + "0" * random.randint(0, 3)]),
    ]
    return [token.translate(_TO_ARABIC_DIGITS) for token in _choose_layout(weighted_layouts)]


def get_transcript(tokens: list[str]) -> str:
    """Return the characters of `tokens` in visual order, folded to ALPHABET and the space."""
    text = "".join(token[::-1] if has_arabic_letters(token) else token for token in tokens)
    return text.translate(_TO_ALPHABET).upper().strip()


def _choose_layout(weighted_layouts: list[tuple[int, list[str]]]) -> list[str]:
    weights, layouts = zip(*weighted_layouts, strict=True)
    return [token for token in random.choices(layouts, weights)[0] if token]


def _generate_arabic_phrase(dictionary: list[str]) -> str:
    if random.random() < 0.35:
        phrase: str = random.choice(LABELS)
    else:
        word_count = random.choice([1, 2, 2, 3])
        phrase = " ".join(_generate_arabic_word(dictionary) for _ in range(word_count))
    if random.random() < 0.25:
        phrase = re.sub("[أإ]", "ا", phrase)
    if random.random() < 0.06:
        phrase = _JOINED_LETTER_PATTERN.sub(
            lambda match: match[0] + TATWEEL * random.choice([0, 0, 1, 2, 4]), phrase
        )
    return phrase


def _generate_arabic_word(dictionary: list[str]) -> str:
    prefix = random.choice(["", "", "", "ال", "ال", "ال", "لل", "وال"])
    suffix = random.choice(["", "", "", "", "", "ة", "ية", "ات", "ي"])
    candidates: list[str] = [
        prefix + random.choice(dictionary) + suffix,
        random.choice(VOCABULARY["name_words"]),
        random.choice(VOCABULARY["business_types"]),
        random.choice(random.choice(LABELS).split()),
    ]
    return random.choices(candidates, weights=[45, 33, 8, 14])[0]


def _generate_latin_word() -> str:
    word: str = random.choice(VOCABULARY["latin_words"])
    if random.random() < 0.3:
        word = "".join(random.choices(string.ascii_lowercase, k=random.randint(1, 7)))
    return random.choice([word, word.upper(), word.upper(), word.title(), word.title()])


def _generate_number() -> str:
    amount = 10 ** random.uniform(-0.5, 4.5)
    year = random.choice([random.randint(2010, 2049), random.randint(1430, 1469)])
    date_parts = [str(year), f"{random.randint(1, 12):02}", f"{random.randint(1, 31):02}"]
    candidates = [
        f"{amount:.2f}",
        f"{amount:,.2f}",
        f"{int(amount):,.2f}",
        f"{amount:.{random.choice([0, 0, 1, 3])}f}",
        random.choice("//-").join(date_parts[:: random.choice([1, -1])]),
        f"{random.randint(0, 23):02}:{random.randint(0, 59):02}",
        "".join(random.choices(string.digits + "00", k=random.randint(1, 15))),
    ]
    return random.choices(candidates, weights=[3, 2, 2, 2, 3, 1, 4])[0]


def _generate_arabic_number() -> str:
    number = _generate_number().translate(_TO_ARABIC_DIGITS)
    return number.translate(_TO_ARABIC_SEPARATORS) if random.random() < 0.5 else number
