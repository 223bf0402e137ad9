import pytest

from tests.support.photos import upload_photo
from tests.support.projects import create_project
from tests.support.search import search_captions, search_photos, upload_captions


@pytest.mark.parametrize(
    ("query", "matching_caption", "other_caption"),
    [
        # Case, accents and scripts.
        ("FACADE", "Façade", "Fascia"),
        ("façade", "Facade", "Fascia"),
        ("lodz nguyen", "Łódź, Nguyễn", "Łódź"),
        ("фундамент", "Фундамент", "Стена"),
        ("基础", "北侧基础钢筋", "北侧钢筋"),
        ("🚧", "Gate 🚧", "Gate"),
        # Plurals, prefixes and compounds.
        ("trusses", "One truss", "Trust"),
        ("truss", "Trusses", "Trust"),
        ("balconies", "Balcony", "Ballast"),
        ("shelf", "Shelves", "Shell"),
        ("insul", "Insulation", "Inspection"),
        ("ducts", "Ductwork", "Dust"),
        ("leaking sink", "Leak under the sink", "Sink set"),
        ("firestop", "Fire stopping", "Fire door"),
        ("dry wall", "Drywall", "Dry well"),
        ("roughin", "Rough-in", "Rough opening"),
        ("rough in", "Rough-in", "Rough opening"),
        ("owner's suite", "Owner’s suite", "Guest suite"),
        # Numbers and codes.
        ("2x4", "Stack of 2×4s", "2 pallets of 4x8"),
        ("2 x 4", '2"x4" blocking', "2x48 strap"),
        ("2x4", "2x4x8 studs", "2x6x8 studs"),
        ("AC", "A/C pad", "Access panel"),
        ("A/C", "AC pad", "A door in unit C"),
        ("4B", "Unit 4-B", "Building B, level 4"),
        ("4-B", "Unit 4B", "Unit 4A"),
        ("3/4", "¾ copper", "3 of 4"),
        ("¾ pipe", '3/4" pipe', "1/2 pipe"),
        ("1-1/2", "1½ conduit", "11/2 conduit"),
        ("4000 psi", "4,000 psi mix", "400 psi"),
        ("unit 12 drywall", "Drywall in unit 12", "Drywall in unit 120"),
        ("unit 12", "Units 11 and 12", "Unit 1"),
        ("level 2", "Level 2, unit 5", "Level 5, unit 2"),
        ("level two", "Level 2, unit 5", "Level 5, unit 2"),
        ("level 3", "Level 03, unit 05", "Level 05, unit 03"),
        ("unit 1", "Unit 1", "Unit 5, one crack"),
        ("unit no. 14", "Unit #14", "Unit 4"),
        ("room number 14", "Room 14", "Room 4"),
        ("no 5 rebar", "No 5 rebar", "Level 5 rebar"),
        ("second floor", "2nd floor", "3rd floor"),
        ("3rd floor", "Third floor", "Second floor"),
        ("6 inch pipe", '6" pipe', '4" pipe'),
        ("6in pipe", "6 inch pipe", "4 inch pipe"),
        ("room 2015", "Room 2015", "Room 2016"),
        ("sun room", "Sun room", "Mud room"),
        ("march street", "March Street gate", "Mill Street gate"),
        # No word is dropped.
        ("can light", "Can light", "Pendant light"),
        ("to do", "To do: caulk", "Caulk"),
        ("unit A", "Unit A", "Unit B"),
        ("I beam", "I-beam", "Glulam beam"),
        ("before pour", "Before pour", "After pour"),
        ("kitchen - drywall", "Kitchen drywall", "Kitchen"),
        ("kitchen -drywall", "Kitchen drywall", "Kitchen"),
        # No word is stemmed or corrected to another trade word.
        ("footing", "Footings", "10 foot wall"),
        ("siding", "Siding", "North side"),
        # Stop words and synonyms.
        ("show me photos of the roof", "Roof", "Photos of the show"),
        ("can I see a picture of a crack", "Crack", "A can"),
        ("do we have any pics of the roof?", "Roof", "We have a leak"),
        ("sheetrock", "Drywall", "Sheet metal"),
        ("sheet rock", "Drywall", "Sheet metal"),
        ("receptacles", "Outlet", "Reception"),
        # Query syntax is text.
        ("100% & (done) | !'", "100% done", "Done"),
    ],
)
def test_query_matches_only_the_expected_caption(owner, project, query, matching_caption, other_caption):
    upload_captions(owner, project, matching_caption, other_caption)

    assert search_captions(owner, project, query) == {matching_caption}


def test_words_match_across_caption_tags_and_project_name(owner, project):
    upload_photo(owner, project, caption="North wall", tags=["framing"])
    upload_photo(owner, project, caption="North fence", tags=["framing"])

    assert search_captions(owner, project, "alder framing wall") == {"North wall"}


def test_code_matches_the_project_name(owner):
    upload_captions(owner, create_project(owner, name="Unit 4-B Remodel"), "Tile")

    assert search_captions(owner, None, "4B tile") == {"Tile"}


@pytest.mark.parametrize(
    ("project_name", "query", "matching_caption", "other_caption"),
    [
        ("Maple Court Phase 2", "unit 2", "Unit 2", "Unit 5"),
        ("Maple Court Apts, Bldg B", "apt B", "Apt B", "Apt C"),
        ("Maple Court Bldg B", "unit 4 b", "Unit 4B", "Unit 4A"),
    ],
)
def test_unit_number_does_not_match_another_number_in_the_project_name(
    owner, project_name, query, matching_caption, other_caption
):
    upload_captions(owner, create_project(owner, name=project_name), matching_caption, other_caption)

    assert search_captions(owner, None, query) == {matching_caption}


@pytest.mark.parametrize("query", ["building 4 tile", "tile 418"])
def test_number_matches_the_project_name(owner, query):
    upload_captions(owner, create_project(owner, name="418 Maple, Bldg 4"), "Tile")

    assert search_captions(owner, None, query) == {"Tile"}


def test_edited_caption_replaces_the_searchable_words(owner, project):
    [photo] = upload_captions(owner, project, "Framing")

    owner.patch(f"/photos/{photo['id']}", json={"caption": "Insulation"})

    assert search_captions(owner, project, "insul") == {"Insulation"}
    assert search_captions(owner, project, "framing") == set()


@pytest.mark.parametrize(
    ("typo", "caption", "expected_word"),
    [
        ("foudnation", "Foundation", "Foundation"),
        ("plumming", "Plumbing", "Plumbing"),
        ("cabnet", "Cabinets", "Cabinet"),
        ("sheetrok", "Drywall", "Sheetrock"),
        ("residnece", "Gate", "Residence"),
    ],
)
def test_typo_is_corrected_and_the_interpretation_says_so(owner, project, typo, caption, expected_word):
    upload_captions(owner, project, caption)

    page = search_photos(owner, project, typo)

    assert page["photoCount"] == 1
    assert page["interpretation"]["label"] == f"{expected_word} (corrected from “{typo}”)"


@pytest.mark.parametrize(
    ("query", "caption"),
    [("siding", "Sliding door"), ("siding", "North side"), ("footing", "10 foot wall"), ("tile", "Tire tracks")],
)
def test_absent_word_is_not_corrected_to_a_different_word(owner, project, query, caption):
    upload_captions(owner, project, caption)

    assert search_captions(owner, project, query) == set()


def test_word_that_a_photo_has_is_not_corrected(owner, project):
    upload_captions(owner, project, "Garage grout", "Kitchen group")

    assert search_captions(owner, project, "kitchen grout") == set()


def test_typo_is_corrected_after_the_caption_that_had_it_is_fixed(owner, project):
    [photo] = upload_captions(owner, project, "Foudnation")
    owner.patch(f"/photos/{photo['id']}", json={"caption": "Foundation"})

    assert search_captions(owner, project, "foudnation") == {"Foundation"}


def test_correction_does_not_reveal_a_word_of_a_deleted_photo(owner, project):
    [photo] = upload_captions(owner, project, "Asbestos")
    owner.delete(f"/photos/{photo['id']}").raise_for_status()

    assert search_photos(owner, project, "asbestus")["interpretation"]["corrections"] == []


def test_correction_does_not_reveal_a_word_of_another_account(owner, project, outsider):
    upload_captions(outsider, create_project(outsider), "Asbestos")

    assert search_photos(owner, None, "asbestus")["interpretation"]["corrections"] == []


def test_caption_of_one_long_word_is_accepted(owner, project):
    caption = "".join(chr(0xAC00 + index * 7) for index in range(1000))

    assert upload_photo(owner, project, caption=caption)["caption"] == caption
