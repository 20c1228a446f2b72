"""`python -m dev.warm_up`: compiles the engine's kernels into numba's cache."""

from threading import Timer

import django

NOTICE_DELAY_SECONDS = 15
NOTICE = "Compiling the drawing engine, once. Drawings start when that is done."

if __name__ == "__main__":
    django.setup()

    from dev.drawing_backend import warm_up

    notice = Timer(NOTICE_DELAY_SECONDS, print, [NOTICE])
    notice.daemon = True
    notice.start()
    warm_up()
