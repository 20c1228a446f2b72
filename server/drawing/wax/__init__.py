"""Wax strokes on paper, shared by oil pastel and crayon."""
