import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from snapline.services.file_names import sanitize_file_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Lot 4/5: East.", "Lot 4-5- East"),
        ("Łódź, Nguyễn, 東京", "Łódź, Nguyễn, 東京"),
        ("../../etc", "-..-etc"),
        ("~$Bid #12 at 50%", "$Bid -12 at 50-"),
        ("Roof 🏠 east\nwing", "Roof east wing"),
        ("con", "_con"),
        ("LPT1.backup", "_LPT1.backup"),
        ("a_vti_b", "a-vti_b"),
        ("...", "Untitled"),
    ],
)
def test_sanitize_file_name(text, expected_name):
    assert sanitize_file_name(text, "Untitled") == expected_name


@given(st.text(max_size=300))
def test_any_text_becomes_one_valid_path_segment(text):
    name = sanitize_file_name(text, "Untitled")

    assert re.fullmatch(r'(?![ .~])[^\x00-\x1f"*:<>?/\\|]+(?<![ .])', name)
    assert len(name.encode()) <= 255
