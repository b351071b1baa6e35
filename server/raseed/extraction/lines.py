"""The output of the PDF text layer and of OCR, and the input of the field parser."""

from dataclasses import dataclass

MIN_RELIABLE_CONFIDENCE = 0.85


@dataclass(frozen=True, slots=True)
class TextLine:
    """A run of words on one baseline. A wide gap, as between label and amount, starts a new one.

    `text` is in logical order. The box is in pixels (points for a PDF text layer) on the upright,
    deskewed page, with the origin at the top left. `confidence` is between 0 and 1.
    """

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 1.0
    page_index: int = 0

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2
