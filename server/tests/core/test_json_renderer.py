from fareej.core.json_renderer import JsonRenderer


def test_keys_are_camel_case_at_every_depth():
    data = {"next_page": None, "results": [{"unit": {"area_sqft": 900}}]}

    assert JsonRenderer().render(data) == b'{"nextPage":null,"results":[{"unit":{"areaSqft":900}}]}'


def test_values_are_unchanged():
    assert JsonRenderer().render({"kinds": ["move_in"]}) == b'{"kinds":["move_in"]}'
