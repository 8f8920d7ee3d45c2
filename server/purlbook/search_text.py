"""Text normalisation shared by stored search documents and search queries."""

import re
import unicodedata
from hashlib import sha256

# Combining accents, NUL, soft hyphen, zero-width characters and variation selectors.
IGNORED_CHARACTERS = re.compile("[\u0300-\u036f\x00\u00ad\u200b-\u200d\u2060\ufeff\ufe00-\ufe0f]")

# Letters that have no Unicode decomposition, and the apostrophe of phone keyboards.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "æ": "ae", "œ": "oe", "ð": "d", "þ": "th", "ł": "l", "đ": "d", "ı": "i", "’": "'"}
)

GENERIC_BRAND_SUFFIX = re.compile(r"(yarns?|garn)$")
# One B-tree entry, which is at most 2,704 bytes, holds the keys of all 40 yarns of a project.
MAX_BRAND_KEY_BYTES = 48


def normalize_search_text(text: str) -> str:
    """Remove differences of case, accents, character width and whitespace from `text`."""
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", text).casefold())
    unaccented = IGNORED_CHARACTERS.sub("", decomposed).translate(CHARACTER_REPLACEMENTS)
    return " ".join(unicodedata.normalize("NFC", unaccented).split())


def split_words(text: str) -> list[str]:
    """Return the distinct normalised words of `text`, in order."""
    return list(dict.fromkeys(normalize_search_text(text).split()))


def build_brand_key(brand: str) -> str:
    """Return the key under which the spellings of one yarn brand merge."""
    # Symbols are removed first, because normalisation would expand U+2122 to the letters "tm".
    without_symbols = "".join(
        character for character in brand if not unicodedata.category(character).startswith("S")
    )
    normalized = normalize_search_text(without_symbols).replace("&", "and")
    key = "".join(
        character for character in normalized if unicodedata.category(character)[0] in "LMN"
    )
    key = GENERIC_BRAND_SUFFIX.sub("", key) or key or normalize_search_text(brand)
    if len(key.encode()) > MAX_BRAND_KEY_BYTES:
        return key[:4] + sha256(key.encode()).hexdigest()[:32]
    return key
