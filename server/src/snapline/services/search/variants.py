"""The terms that mean the same as a term: its singular, its plural, its trade synonyms and its digits."""

import re

from snapline.services.search.numbers import CARDINALS, ORDINALS

SYNONYM_GROUPS = [
    {"drywall", "sheetrock", "gypsum", "gyp", "gwb", "plasterboard", "wallboard", "gyprock"},
    {"rebar", "reinforcing", "reinforcement", "reo"},
    {"footing", "footer"},
    {"formwork", "shuttering"},
    {"cmu", "cinderblock", "blockwork"},
    {"siding", "cladding"},
    {"housewrap", "tyvek", "wrb"},
    {"lumber", "timber"},
    {"scaffold", "scaffolding"},
    {"outlet", "receptacle"},
    {"ac", "aircon", "airconditioner", "airconditioning"},
    {"baseboard", "skirting"},
    {"molding", "moulding"},
    {"mold", "mould"},
    {"caulk", "caulking", "sealant"},
    {"gutter", "eavestrough"},
    {"downspout", "downpipe"},
    {"asphalt", "blacktop", "tarmac"},
    {"excavator", "trackhoe", "digger"},
    {"bath", "bathroom", "restroom", "washroom"},
    {"apartment", "apt"},
    {"building", "bldg"},
    {"room", "rm"},
    {"floor", "flr", "fl"},
    {"suite", "ste"},
    {"foot", "ft"},
    # Word forms are listed, because a stemmer would also turn "footing" into "foot" and "siding" into "side".
    *(
        {verb, f"{verb.removesuffix('e')}ed", f"{verb.removesuffix('e')}ing"}
        for verb in ("backfill", "crack", "damage", "leak", "paint", "patch", "pour", "repair", "rust", "stain", "weld")
    ),
    {"deliver", "delivered", "delivery"},
    {"demo", "demolished", "demolition"},
    {"excavate", "excavated", "excavating", "excavation"},
    {"inspect", "inspected", "inspecting", "inspection"},
    {"install", "installed", "installing", "installation"},
    {"insulate", "insulated", "insulating", "insulation"},
    *({word, numeral} for word, numeral in ORDINALS.items()),
]
SYNONYMS_BY_TERM = {term: group for group in SYNONYM_GROUPS for term in group}

_IRREGULAR_PLURALS = {"shelf": "shelves", "half": "halves", "leaf": "leaves", "knife": "knives", "foot": "feet"}
_IRREGULAR_SINGULARS = {plural: singular for singular, plural in _IRREGULAR_PLURALS.items()}
_MIN_SINGULAR_LENGTH = 3


def list_variants(term: str) -> set[str]:
    """The result includes `term`."""
    if match := re.fullmatch(r"0?([1-9]\d?)", CARDINALS.get(term, term)):
        # Digits do not match the word: "unit 1" is not "Unit 5, one crack".
        return {term, match[1], match[1].zfill(2)}
    singulars = {synonym for singular in list_singulars(term) for synonym in SYNONYMS_BY_TERM.get(singular, {singular})}
    return singulars | {_get_plural(singular) for singular in singulars}


def list_singulars(term: str) -> set[str]:
    """Returns `term`, and each word that has it as its plural."""
    candidates = {term[:-1], term[:-2], f"{term[:-3]}y", _IRREGULAR_SINGULARS.get(term, term)}
    return {term} | {candidate for candidate in candidates if _get_plural(candidate) == term}


def _get_plural(singular: str) -> str:
    """Returns a number or a short abbreviation unchanged: "gas" is not the plural of "ga"."""
    if not singular.isalpha() or (len(singular) < _MIN_SINGULAR_LENGTH and singular not in SYNONYMS_BY_TERM):
        return singular
    if singular.endswith(("s", "x", "z", "ch", "sh")):
        return f"{singular}es"
    if re.search("[^aeiou]y$", singular):
        return f"{singular[:-1]}ies"
    return _IRREGULAR_PLURALS.get(singular, f"{singular}s")
