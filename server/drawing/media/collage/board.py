"""The board that pieces are pasted on, which remembers their stacking order."""

from dataclasses import dataclass, field, replace

import numpy as np

from drawing.accents import WHITE
from drawing.fields import HEIGHT, WIDTH, FloatArray
from drawing.illustration.edges import cut_outline, tear_outline
from drawing.illustration.materials import Piece, paste_piece
from drawing.raster import paint_polygons, stamp_polygon


@dataclass
class Board:
    canvas: FloatArray
    rng: np.random.Generator
    cut_error: float
    """How far the scissors stray from an outline, in pixels."""
    core_width: float
    """Width of the white core along a torn edge; 0 cuts every piece with scissors."""
    levels: FloatArray = field(default_factory=lambda: np.zeros((HEIGHT, WIDTH), np.uint16))
    piece_count: int = 0

    def paste(self, piece: Piece) -> None:
        """Paste piece with exactly its outline."""
        paste_piece(self.canvas, piece, self.rng)
        self.raise_level(piece.points)

    def paste_cut(self, piece: Piece) -> None:
        self.paste(replace(piece, points=cut_outline(piece.points, self.cut_error)))

    def paste_torn(self, piece: Piece, core_scale: float = 1.0) -> None:
        """Tear piece if this board's technique tears, and otherwise cut it."""
        if not self.core_width:
            self.paste_cut(piece)
            return
        face, core = tear_outline(piece.points, self.core_width * core_scale, self.rng)
        paint_polygons(self.canvas, [core], WHITE, 0.93)
        paste_piece(self.canvas, replace(piece, points=face), self.rng)
        self.raise_level(core)

    def raise_level(self, outline: FloatArray) -> None:
        self.piece_count += 1
        stamp_polygon(self.levels, outline, self.piece_count)
