import html
from html.entities import name2codepoint

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tidings.core.text import decode_html_entities

# Without a semicolon, the original text cannot contain an entity itself.
plain_text = st.text(
    st.sampled_from("&<>'\"’–é")
    | st.characters(categories=["L", "N", "P", "S", "Zs"], exclude_characters=";")
)


def encode_entities(text):
    return html.escape(text).encode("ascii", "xmlcharrefreplace").decode()


@seed(2027)
@settings(deadline=None)
@given(text=plain_text, encoding_depth=st.integers(0, 3))
def test_decoding_inverts_repeated_encoding(text, encoding_depth):
    encoded_text = text
    for _ in range(encoding_depth):
        encoded_text = encode_entities(encoded_text)

    assert decode_html_entities(encoded_text) == text


@seed(2027)
@settings(deadline=None)
@given(parameter_names=st.lists(st.sampled_from(sorted(name2codepoint)), min_size=1))
def test_preserves_query_parameters_named_like_entities(parameter_names):
    url = "https://venue.example/?day=1" + "".join(f"&{name}=2" for name in parameter_names)

    assert decode_html_entities(url) == url
