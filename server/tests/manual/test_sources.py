import unicodedata

import pytest

from bongsu.manual.sources import InvalidSourceError, load_sources

CONTENT = "# 표시등\n\n첫 줄\n둘째 줄\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CONTENT.encode(), id="utf-8"),
        pytest.param(CONTENT.encode("utf-8-sig"), id="byte-order-mark"),
        pytest.param(CONTENT.replace("\n", "\r\n").encode(), id="crlf"),
        pytest.param(unicodedata.normalize("NFD", CONTENT).encode(), id="nfd"),
        pytest.param(f"\n\n{CONTENT}\n\n".encode(), id="blank-lines"),
    ],
)
def test_reads_the_same_article_however_it_was_saved(directory, content):
    directory.write_file("info/1-lamps.ko.md", content)

    source = load_sources(directory.path)[0]

    assert source.title_by_language["ko"] == "표시등"
    assert source.body_by_language["ko"] == "첫 줄\n둘째 줄"


@pytest.mark.parametrize(
    ("content", "message"),
    [
        pytest.param(CONTENT.encode("cp949"), "not UTF-8", id="cp949"),
        pytest.param(b"Body only", "expected a '# Title' line", id="no-title"),
        pytest.param(b"# Title only", "followed by a body", id="no-body"),
        pytest.param(b"# Title\n\nBo\0dy", "NUL", id="nul"),
        pytest.param(b"# " + b"x" * 101 + b"\n\nBody", "title is longer", id="long-title"),
        pytest.param(b"# Title\n\n" + b"x" * 50_000, "larger than", id="large-file"),
    ],
)
def test_names_the_file_with_invalid_content(directory, content, message):
    directory.write_file("info/1-lamps.ko.md", content)

    with pytest.raises(InvalidSourceError, match=rf"1-lamps\.ko\.md: .*{message}"):
        load_sources(directory.path)


@pytest.mark.parametrize("name", ["news/1-a.en.md", "info/a.en.md", "info/1-a.fr.md"])
def test_rejects_an_invalid_path(directory, name):
    directory.write_file(name, CONTENT.encode())

    with pytest.raises(InvalidSourceError, match="expected <category>"):
        load_sources(directory.path)


@pytest.mark.parametrize("name", ["README.md", "info/._1-lamps.ko.md", "info/Thumbs.db"])
def test_ignores_a_file_that_is_not_an_article(directory, name):
    directory.write_file(name, b"\xff")

    assert len(load_sources(directory.path)) == 3


def test_rejects_an_article_without_its_translation(directory):
    directory.write_file("info/2-pumps.ko.md", CONTENT.encode())

    with pytest.raises(InvalidSourceError, match=r"pumps has no \.en\.md file"):
        load_sources(directory.path)


def test_rejects_a_duplicate_slug(directory):
    directory.write_article("regulation/1-lamps")

    with pytest.raises(InvalidSourceError, match="slug lamps is already used"):
        load_sources(directory.path)


def test_rejects_a_directory_without_the_fire_steps(directory):
    directory.delete_article("response/1-fire-response")

    with pytest.raises(InvalidSourceError, match="required article fire-response"):
        load_sources(directory.path)
