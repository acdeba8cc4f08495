"""Finds the part of the day that a normalized question names."""

import re

DAY_MINUTES = 24 * 60
PARTS_OF_DAY = {
    "manha|cedo|morning": (6 * 60, 12 * 60),
    "tarde|afternoon": (12 * 60, 18 * 60),
    "noite|evening|night|tonight": (18 * 60, DAY_MINUTES),
}
CLOCK = r"(\d\d?)(?:[:h](\d\d))?h? ?(am|pm)?"
RANGE_PATTERN = re.compile(rf"\b(?:das|from) {CLOCK} (?:as|ate as|ate|to) {CLOCK}\b")
POINT_PATTERN = re.compile(rf"\b(?:as|at) {CLOCK}\b")


def convert_to_minutes(hour: str, minute: str | None, meridiem: str | None) -> int:
    hour_of_day = int(hour) % 12 + 12 if meridiem == "pm" else int(hour)
    return min(hour_of_day * 60 + int(minute or 0), DAY_MINUTES)


def find_minute_range(text: str, *, current_minute: int) -> tuple[int, int] | None:
    """Return minutes from midnight. A single time stands for the hour that starts there."""
    if match := RANGE_PATTERN.search(text):
        start, end = (
            convert_to_minutes(*match.groups()[:3]),
            convert_to_minutes(*match.groups()[3:]),
        )
        return start, end if end > start else end + DAY_MINUTES
    if match := POINT_PATTERN.search(text):
        start = convert_to_minutes(*match.groups())
        return start, start + 60
    if re.search(r"\b(agora|now)\b", text):
        return current_minute, current_minute + 60
    ranges = (value for words, value in PARTS_OF_DAY.items() if re.search(rf"\b({words})\b", text))
    return next(ranges, None)
