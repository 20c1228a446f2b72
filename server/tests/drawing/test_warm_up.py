import subprocess
import sys
from pathlib import Path

# A new process is needed, because other tests have already compiled the kernels in this one.
SCRIPT = """
import sys
from drawing.catalog import STYLES
from drawing.engine import compose_style, render_scene, warm_up
from tests.drawing.figures import Figure, create_analysis

def list_signatures():
    modules = [module for name, module in sys.modules.items() if name.startswith("drawing.")]
    values = [value for module in modules for value in vars(module).values()]
    kernels = [value for value in values if hasattr(value, "py_func")]
    return {f"{item.__name__}{types}" for item in kernels for types in item.signatures}

warm_up()
compiled = list_signatures()
for style in STYLES[1::4]:
    render_scene(compose_style(create_analysis(Figure()), style.config), style.config)
print(*list_signatures() - compiled)
"""


def test_no_kernel_is_compiled_after_warm_up():
    server_directory = Path(__file__).resolve().parents[2]

    output = subprocess.check_output(
        [sys.executable, "-c", SCRIPT], cwd=server_directory, text=True
    )

    assert output.strip() == ""
