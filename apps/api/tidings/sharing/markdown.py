"""Renders a guide's Markdown as HTML that is safe to embed in a page."""

from collections.abc import Sequence

from markdown_it import MarkdownIt
from markdown_it.renderer import RendererHTML
from markdown_it.rules_core import StateCore
from markdown_it.token import Token
from markupsafe import Markup, escape

ALLOWED_LINK_PREFIXES = ("http://", "https://", "tel:", "mailto:")


class GuideMarkdown(MarkdownIt):
    def __init__(self) -> None:
        super().__init__("js-default", {"html": False})
        self.add_render_rule("image", _render_alt_text)
        self.core.ruler.push("demote_top_headings", _demote_top_headings)

    def validateLink(self, url: str) -> bool:  # noqa: N802
        return url.lower().startswith(ALLOWED_LINK_PREFIXES)


def render_markdown(source: str) -> Markup:
    return Markup(GuideMarkdown().render(source))


def _render_alt_text(
    _renderer: RendererHTML, tokens: Sequence[Token], index: int, *_context: object
) -> str:
    return str(escape(tokens[index].content))


def _demote_top_headings(state: StateCore) -> None:
    # The guide's title is the only h1 of the page.
    for token in state.tokens:
        if token.tag == "h1":
            token.tag = "h2"
