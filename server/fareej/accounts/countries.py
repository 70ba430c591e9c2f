import json
from pathlib import Path

# English names by ISO 3166-1 alpha-2 code, in alphabetical order of name.
# They follow Unicode CLDR (© Unicode, Inc., Unicode License v3), with a few in their everyday form.
COUNTRY_NAMES: dict[str, str] = json.loads(Path(__file__).with_suffix(".json").read_bytes())
