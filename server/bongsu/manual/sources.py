"""Reads a directory of `<category>/<position>-<slug>.<language>.md` files."""

import re
import unicodedata
from dataclasses import dataclass, field
from pathlib import Path
from typing import get_args

from bongsu.manual.models import ArticleCategory
from bongsu.schemas import Language

BUNDLED_DIRECTORY = Path(__file__).parent / "articles"
LANGUAGES: tuple[str, ...] = get_args(Language)
# The app links to these articles from an open alarm.
REQUIRED_SLUGS = ("fire-response", "non-fire-response")
MAX_FILE_BYTES = 50_000
MAX_TITLE_LENGTH = 100

PATH_PATTERN = re.compile(
    rf"(?P<category>{'|'.join(ArticleCategory)})/(?P<position>[0-9]{{1,6}})"
    rf"-(?P<slug>[a-z0-9-]+)\.(?P<language>{'|'.join(LANGUAGES)})\.md"
)
CONTENT_PATTERN = re.compile(r"# +(?P<title>\S[^\n]*?)\s*\n\s*(?P<body>\S.*)", re.DOTALL)


class InvalidSourceError(Exception):
    """The directory cannot be published. The message names the file and the reason."""


@dataclass(frozen=True)
class ArticleSource:
    slug: str
    category: ArticleCategory
    position: int
    title_by_language: dict[str, str] = field(default_factory=dict)
    body_by_language: dict[str, str] = field(default_factory=dict)


def load_sources(directory: Path) -> list[ArticleSource]:
    """Read every article under `directory`, or raise `InvalidSourceError`."""
    sources: dict[str, ArticleSource] = {}
    # Dot files, such as the `._name.md` that macOS adds to an archive, are not articles.
    for path in sorted(directory.glob("*/[!.]*.md")):
        match = PATH_PATTERN.fullmatch(path.relative_to(directory).as_posix())
        if match is None:
            raise InvalidSourceError(
                f"{path}: expected <category>/<position>-<slug>.<language>.md, with category in"
                f" ({', '.join(ArticleCategory)}) and language in ({', '.join(LANGUAGES)})"
            )
        slug, language = match["slug"], match["language"]
        category, position = ArticleCategory(match["category"]), int(match["position"])
        source = sources.setdefault(slug, ArticleSource(slug, category, position))
        is_same_article = (source.category, source.position) == (category, position)
        if not is_same_article or language in source.title_by_language:
            raise InvalidSourceError(
                f"{path}: slug {slug} is already used by {source.category}/{source.position}-{slug}"
            )
        source.title_by_language[language], source.body_by_language[language] = read_article(path)
    check_completeness(directory, sources)
    return list(sources.values())


def read_article(path: Path) -> tuple[str, str]:
    """Return the title and the body of the file at `path`, in NFC."""
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidSourceError(f"{path}: larger than {MAX_FILE_BYTES} bytes")
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidSourceError(f"{path}: not UTF-8 text") from error
    if "\0" in text:
        raise InvalidSourceError(f"{path}: contains a NUL character")
    match = CONTENT_PATTERN.fullmatch(unicodedata.normalize("NFC", text).strip())
    if match is None:
        raise InvalidSourceError(f"{path}: expected a '# Title' line followed by a body")
    if len(match["title"]) > MAX_TITLE_LENGTH:
        raise InvalidSourceError(f"{path}: title is longer than {MAX_TITLE_LENGTH} characters")
    return match["title"], match["body"]


def check_completeness(directory: Path, sources: dict[str, ArticleSource]) -> None:
    for slug in REQUIRED_SLUGS:
        if slug not in sources:
            raise InvalidSourceError(f"{directory}: the required article {slug} is missing")
    for slug, source in sources.items():
        for language in LANGUAGES:
            if language not in source.title_by_language:
                raise InvalidSourceError(f"{directory}: article {slug} has no .{language}.md file")
