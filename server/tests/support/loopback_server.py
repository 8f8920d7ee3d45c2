from socketserver import ThreadingTCPServer
from threading import Thread


class LoopbackServer(ThreadingTCPServer):
    """Listens on a free loopback port, and serves from a thread inside a `with` block."""

    daemon_threads = True

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.port = self.server_address[1]

    def __enter__(self):
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()
        return self

    def __exit__(self, *exception_info):
        self.shutdown()
        self.server_close()
