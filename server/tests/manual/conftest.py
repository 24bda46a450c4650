import pytest

from bongsu.manual.publishing import publish_articles
from bongsu.manual.sources import load_sources


class ArticleDirectory:
    def __init__(self, path):
        self.path = path

    def write_article(self, stem, title="Title"):
        for language, content in [("en", f"# {title}\n\nBody"), ("ko", "# 제목\n\n본문")]:
            self.write_file(f"{stem}.{language}.md", content.encode())

    def write_file(self, name, content):
        (self.path / name).parent.mkdir(exist_ok=True)
        (self.path / name).write_bytes(content)

    def delete_article(self, stem):
        for path in self.path.glob(f"{stem}.*.md"):
            path.unlink()


@pytest.fixture
def directory(tmp_path):
    directory = ArticleDirectory(tmp_path)
    for stem in ["response/1-fire-response", "response/2-non-fire-response", "info/1-lamps"]:
        directory.write_article(stem)
    return directory


@pytest.fixture
def publish_directory(context, directory):
    async def _publish_directory():
        async with context.session_factory.begin() as session:
            sources = load_sources(directory.path)
            now = context.clock.now()
            return await publish_articles(session, sources=sources, is_bundled=False, now=now)

    return _publish_directory


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
def get_manual(client, user):
    async def _get_manual(**params):
        response = await client.get("/manual", params=params, headers=user.headers)
        return response.raise_for_status().json()

    return _get_manual
