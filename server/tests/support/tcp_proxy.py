"""A TCP proxy that simulates the outage of a server without stopping that server."""

import socket
from contextlib import contextmanager, suppress
from select import select
from socketserver import BaseRequestHandler

from tests.support.loopback_server import LoopbackServer


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        if self.server.is_down:
            return
        self.server.client_sockets.append(self.request)

        with suppress(OSError), socket.create_connection(self.server.target_address) as target:
            destination_by_source = {self.request: target, target: self.request}
            while True:
                (source, *_), _, _ = select(destination_by_source, [], [])
                data = source.recv(65536)
                if not data or self.server.is_disconnect_trigger(data):
                    return
                destination_by_source[source].sendall(data)


class TcpProxy(LoopbackServer):
    def __init__(self, target_address):
        super().__init__(ProxyHandler)
        self.target_address = target_address
        self.client_sockets = []
        self.is_down = False
        # A connection is closed instead of forwarding data that contains these bytes.
        self.disconnect_trigger = None

    def is_disconnect_trigger(self, data):
        return self.disconnect_trigger is not None and self.disconnect_trigger in data

    def close_connections(self):
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    @contextmanager
    def simulate_outage(self):
        self.is_down = True
        self.close_connections()
        yield
        self.is_down = False
