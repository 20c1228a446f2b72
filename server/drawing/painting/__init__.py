"""Preparation and finishing steps shared by watercolor, oil pastel and crayon."""
