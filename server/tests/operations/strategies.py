"""Hypothesis strategies for values at the limits of a JSON schema, and for values beyond them."""

from datetime import UTC

from hypothesis import strategies as st

from dev.factories import build_jpeg
from purlbook.api.pagination import encode_cursor
from tests.operations.catalog import resolve_schema
from tests.support.exif import build_exif

EDGE_CASE_TEXTS = [
    "cable",
    "cabel hat",
    "Harbour Mill",
    "Asia/Seoul",
    "moss@example.com",
    "https://example.com/%00",
    " ",
    "\x00",
    "a\x00b\r\n",
    "%_\\",
    "'\"{},;--",
    "%(id)s :id",
    "<script>",
    "\u200b\u0301",
    "🧶",
    "겨울모ㅈ",
    "İß",
    # Decomposes into 18 characters.
    "\ufdfa",
]
MALFORMED_VALUES = [
    *[None, True, -1, 0, 0.5, 2**31, 2**63, 10**400, 1e308, float("inf"), float("nan")],
    *["", "\x00", "\ud83e", "../..", "k" * 20_000, "0001-01-01", "9999-12-31", "2027-02-30"],
    *[[], [None], [[]], [{}] * 1000, {}, {"type": []}],
]

RANDOM_TEXTS = st.text(st.characters(exclude_categories=["Cs"]), min_size=1, max_size=30)
TEXTS = st.sampled_from(EDGE_CASE_TEXTS) | RANDOM_TEXTS

TIMESTAMPS = st.datetimes(timezones=st.just(UTC)) | st.just("2027-01-04T00:00:00+23:59")
CURSORS = st.one_of(
    st.tuples(TIMESTAMPS, st.uuids()),
    st.tuples(st.dates(), TIMESTAMPS, st.uuids()),
    st.tuples(st.dates()),
    st.tuples(st.integers() | TEXTS, st.uuids()),
).map(encode_cursor)


@st.composite
def draw_damaged_jpeg(draw):
    data = bytearray(build_jpeg(exif=build_exif(orientation=6)))
    for _ in range(draw(st.integers(1, 4))):
        data[draw(st.integers(0, len(data) - 1))] = draw(st.integers(0, 255))
    return bytes(data)


def build_string_strategy(schema, record_ids):
    match schema:
        case {"format": "uuid"}:
            return st.sampled_from(record_ids) | st.uuids()
        case {"format": "date"}:
            return st.sampled_from(["1900-01-01", "2027-01-04", "2100-12-31"]) | st.dates()
        case {"format": "binary"}:
            return draw_damaged_jpeg()
        case {"pattern": pattern}:
            return st.from_regex(pattern, fullmatch=True)
        case {"maxLength": length}:
            return TEXTS | TEXTS.map(lambda text: (text * length)[:length])
    return TEXTS


def build_value_strategy(schema, record_ids):
    """Generate values that mostly satisfy `schema`. A UUID is often one of `record_ids`."""
    schema = resolve_schema(schema)
    match schema:
        case {"const": value}:
            return st.just(value)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"anyOf": variants} | {"oneOf": variants}:
            return st.one_of([build_value_strategy(variant, record_ids) for variant in variants])
        case {"type": "null"}:
            return st.none()
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "integer"}:
            return st.integers(schema.get("minimum"), schema.get("maximum"))
        case {"type": "number"}:
            return st.floats(schema.get("minimum"), schema.get("maximum"))
        case {"type": "string"}:
            return build_string_strategy(schema, record_ids)
        case {"type": "array", "items": item_schema}:
            items = build_value_strategy(item_schema, record_ids)
            longest_lists = items.map(lambda item: [item] * schema.get("maxItems", 1000))
            return st.lists(items, max_size=3) | longest_lists
        case {"type": "object", "properties": properties}:
            fields = {
                name: build_value_strategy(properties[name], record_ids) for name in properties
            }
            required_fields = {name: fields.pop(name) for name in schema.get("required", [])}
            return st.fixed_dictionaries(required_fields, optional=fields)
    raise NotImplementedError(f"no strategy exists for the schema {schema}")


def build_changes_strategy(operation, record_ids):
    """Generate lists of (source, name, value), each of which sets one input of `operation`."""
    changes = [
        st.tuples(
            st.just(source),
            st.just(name),
            CURSORS if name == "cursor" else build_value_strategy(schema, record_ids),
        )
        for source, name, schema in operation.inputs
    ]
    return st.lists(st.one_of(changes), max_size=min(len(changes), 4))


@st.composite
def draw_malformed_copy(draw, value):
    """Replace `value`, or one value nested in it, with a malformed value."""
    if not value or not isinstance(value, dict | list) or draw(st.integers(0, 3)) == 0:
        return draw(st.sampled_from(MALFORMED_VALUES))

    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    copy = value.copy()
    copy[key] = draw(draw_malformed_copy(value[key]))
    return copy
