from sweepline.cli import cli

cli(prog_name="sweepline")
