from dev.server import run_dev_server

# The guard keeps a multiprocessing child, which imports this module, from starting a server.
if __name__ == "__main__":
    run_dev_server()
