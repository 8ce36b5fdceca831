import pytest

from tidings.sharing.markdown import render_markdown


def test_escapes_raw_html():
    assert render_markdown("<b>Hi</b>") == "<p>&lt;b&gt;Hi&lt;/b&gt;</p>\n"


def test_replaces_image_with_alt_text():
    assert render_markdown("![Sun & sea](https://example.com/a.png)") == "<p>Sun &amp; sea</p>\n"


def test_demotes_top_level_heading():
    assert render_markdown("# Morning") == "<h2>Morning</h2>\n"


@pytest.mark.parametrize(
    "url", ["http://example.com", "https://example.com", "tel:5085550142", "mailto:a@example.com"]
)
def test_links_allowed_scheme(url):
    assert render_markdown(f"[Go]({url})") == f'<p><a href="{url}">Go</a></p>\n'


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "data:text/html,x", "sms:5085550142", "//example.com", "/review"]
)
def test_leaves_other_link_as_text(url):
    assert render_markdown(f"[Go]({url})") == f"<p>[Go]({url})</p>\n"
