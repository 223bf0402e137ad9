"""Reads "by Maria", "Maria's photos", "Maria took" and "my photos" as a filter on the uploader."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import func, select

from snapline.models.membership import Membership
from snapline.models.photo import Photo
from snapline.models.user import User
from snapline.services.context import UserContext
from snapline.services.search.criteria import Criterion
from snapline.services.search.words import PHOTO_NOUNS, Word, get_key, is_content_key

_MAX_NAME_WORD_COUNT = 4
_MIN_PREFIX_LENGTH = 3


def find_uploader(
    context: UserContext, project_ids: Collection[UUID], words: Sequence[Word], terms_by_text: Mapping[str, list[str]]
) -> Criterion | None:
    """Returns None when no member, present or former, has the name, as in "by the door"."""
    if self_reference := _find_self_reference(words):
        return Criterion("by you", self_reference, Photo.uploader_id == context.user.id)

    candidates = _list_name_candidates(words)
    members = _list_members(context, project_ids) if candidates else []
    for run, name_words in candidates:
        typed_terms = [term for word in name_words for term in terms_by_text[word.text]]
        if users := _match_users(members, typed_terms):
            names = " or ".join(sorted({user.display_name for user in users}))
            return Criterion(f"by {names}", run, Photo.uploader_id.in_([user.id for user in users]))
    return None


def _find_self_reference(words: Sequence[Word]) -> Sequence[Word]:
    for index, word in enumerate(words):
        if (word.key, get_key(words, index + 1)) in {("by", "me"), ("i", "took"), ("i", "take"), ("i", "uploaded")}:
            return words[index : index + 2]
        if word.key == "my" and _has_photo_noun(words[index:]):
            return [word]
    return []


def _list_name_candidates(words: Sequence[Word]) -> list[tuple[Sequence[Word], Sequence[Word]]]:
    """Returns each run of words that can state an uploader, with the words of its name. Longer names come first."""
    candidates: list[tuple[Sequence[Word], Sequence[Word]]] = []
    for index, word in enumerate(words):
        for name_length in range(_MAX_NAME_WORD_COUNT, 0, -1):
            if word.key in {"by", "from"}:
                run = words[index : index + 1 + name_length]
                candidates.append((run, run[1:]))
            # "Maria's office" is a room.
            elif word.key.endswith("'s") and _has_photo_noun(words[index:]):
                run = words[max(0, index + 1 - name_length) : index + 1]
                candidates.append((run, run))
            elif word.key in {"took", "take", "uploaded"}:
                run = words[max(0, index - name_length) : index + 1]
                candidates.append((run, run[:-1]))
    return candidates


def _has_photo_noun(words: Sequence[Word]) -> bool:
    return any(word.key in PHOTO_NOUNS for word in words)


def _list_members(context: UserContext, project_ids: Collection[UUID]) -> list[tuple[User, list[str]]]:
    """Returns each user with the terms of their name."""
    member_ids = select(Membership.user_id).where(Membership.project_id.in_(project_ids))
    statement = select(User, func.split_search_terms(User.display_name)).where(User.id.in_(member_ids))
    return [(user, name_terms) for user, name_terms in context.session.execute(statement)]


def _match_users(members: Sequence[tuple[User, list[str]]], typed_terms: Sequence[str]) -> list[User]:
    """A whole name comes before a prefix: "Dan" is Daniel only where no Dan is a member."""
    if not typed_terms:
        return []
    if users := [user for user, name_terms in members if set(typed_terms) <= set(name_terms)]:
        return users
    prefix = " ".join(typed_terms)
    is_name_prefix = len(prefix) >= _MIN_PREFIX_LENGTH and is_content_key(typed_terms[-1])
    return [user for user, name_terms in members if is_name_prefix and " ".join(name_terms).startswith(prefix)]
