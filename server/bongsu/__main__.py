# Worker processes import this module again.
if __name__ == "__main__":
    from bongsu.cli.main import app

    app(prog_name="python -m bongsu")
