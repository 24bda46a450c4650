import re

import pytest

from bongsu.manual.models import ArticleCategory
from bongsu.manual.sources import BUNDLED_DIRECTORY, load_sources

SOURCES = load_sources(BUNDLED_DIRECTORY)


def parametrize_bodies(category):
    sources = [source for source in SOURCES if source.category == category]
    params = [pytest.param(source.body_by_language, id=source.slug) for source in sources]
    return pytest.mark.parametrize("bodies", params)


def list_steps(body):
    return re.findall(r"^\d+\. (.*)", body, re.MULTILINE)


def list_citations(body):
    return re.findall(r"^- (.*)", body.rpartition("\n## ")[2], re.MULTILINE)


@pytest.mark.parametrize("category", ArticleCategory)
def test_category_has_at_least_six_articles(category):
    assert sum(source.category == category for source in SOURCES) >= 6


@parametrize_bodies(ArticleCategory.RESPONSE)
def test_response_article_has_the_same_step_count_in_both_languages(bodies):
    assert len(list_steps(bodies["en"])) == len(list_steps(bodies["ko"])) >= 5


@parametrize_bodies(ArticleCategory.RESPONSE)
def test_response_steps_are_short_and_start_with_a_bold_action(bodies):
    for step in list_steps(bodies["en"]) + list_steps(bodies["ko"]):
        assert re.match(r"\*\*[^*]+\.\*\*", step)
        assert len(step) <= 170


@parametrize_bodies(ArticleCategory.REGULATION)
@pytest.mark.parametrize(
    ("language", "pattern"),
    [
        ("en", r"(Articles?|\),) \d.*\. Effective \d+ \w+ \d{4}\."),
        ("ko", r"(제\d+조|\d\.\d).*\. \d{4}년 \d+월 \d+일 시행\."),
    ],
    ids=["en", "ko"],
)
def test_regulation_citations_name_a_provision_and_an_effective_date(bodies, language, pattern):
    citations = list_citations(bodies[language])

    assert citations
    assert [citation for citation in citations if not re.search(pattern, citation)] == []
