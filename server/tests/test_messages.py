from pathlib import Path
from string import Formatter

import pytest

import gatefold
from gatefold.messages import DEFAULT_LANGUAGE, load_catalogs

FEATURES = sorted(path.parent.name for path in Path(gatefold.__file__).parent.glob("*/messages"))
LANGUAGES = {"en", "de", "fr", "es", "it", "pt", "nl", "pl", "tr", "ja", "ko", "zh"}


def get_placeholders(catalog):
    return {
        key: {name for _text, name, *_format in Formatter().parse(template) if name}
        for key, template in catalog.items()
    }


@pytest.mark.parametrize("feature", FEATURES)
def test_every_language_has_a_catalog(feature):
    assert set(load_catalogs(feature)) == LANGUAGES


@pytest.mark.parametrize("feature", FEATURES)
def test_every_language_has_the_english_keys_and_placeholders(feature):
    catalogs = load_catalogs(feature)
    expected = get_placeholders(catalogs[DEFAULT_LANGUAGE])

    actual = {language: get_placeholders(catalog) for language, catalog in catalogs.items()}

    assert actual == dict.fromkeys(catalogs, expected)
