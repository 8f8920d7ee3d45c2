import math
import re

from purlbook.articles.blocks import ArticleBlock, ImageBlock

WORDS_PER_MINUTE = 200
CJK_CHARACTERS_PER_MINUTE = 500
IMAGES_PER_MINUTE = 6

# Kana, Han and Hangul, whose reading speed is measured in characters instead of words.
CJK_CHARACTER = re.compile("[\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7a3]")
WORD = re.compile(r"\w\S*")


def compute_reading_minutes(blocks: list[ArticleBlock]) -> int:
    """Estimate the reading time of `blocks`, rounded up to at least 1 minute."""
    text = " ".join(block.get_text() for block in blocks)
    text_without_cjk, cjk_character_count = CJK_CHARACTER.subn(" ", text)
    word_count = len(WORD.findall(text_without_cjk))
    image_count = sum(isinstance(block, ImageBlock) for block in blocks)

    minutes = (
        word_count / WORDS_PER_MINUTE
        + cjk_character_count / CJK_CHARACTERS_PER_MINUTE
        + image_count / IMAGES_PER_MINUTE
    )
    return max(1, math.ceil(minutes))
