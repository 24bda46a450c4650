from bongsu_gateway.cli import app

app(prog_name="bongsu-gateway")
