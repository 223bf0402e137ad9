"""Processing many items in parallel behind a progress bar."""

import sys
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from itertools import islice
from typing import TypeVar

import click

THREAD_COUNT = 8
# ThreadPoolExecutor.map reads its whole input, so the items are passed in batches.
BATCH_SIZE = 200

Item = TypeVar("Item")
Result = TypeVar("Result")


def map_with_progress(
    process_item: Callable[[Item], Result], items: Iterable[Item], item_count: int, label: str
) -> Iterator[tuple[Item, Result]]:
    """The bar is on standard error, so that standard output can be redirected."""
    iterator = iter(items)
    with (
        click.progressbar(length=item_count, label=label, show_pos=True, file=sys.stderr) as progress_bar,
        ThreadPoolExecutor(THREAD_COUNT) as executor,
    ):
        while batch := list(islice(iterator, BATCH_SIZE)):
            for item, result in zip(batch, executor.map(process_item, batch), strict=True):
                progress_bar.update(1)
                yield item, result
