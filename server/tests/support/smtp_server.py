"""An SMTP server on a loopback port, with the commands that `smtplib` sends."""

from base64 import b64decode
from contextlib import suppress
from email import message_from_bytes, policy
from socketserver import StreamRequestHandler

from tests.support.loopback_server import LoopbackServer


class SmtpHandler(StreamRequestHandler):
    def send_reply(self, *lines):
        self.wfile.write("".join(f"{line}\r\n" for line in lines).encode())

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def receive_message(self):
        self.send_reply("354 Send the message")
        data = b"".join(iter(self.rfile.readline, b".\r\n"))
        self.server.messages.append(message_from_bytes(data, policy=policy.default))
        self.send_reply("250 Queued")

    def handle_command(self, command, *arguments):
        self.server.commands.append(command.upper())
        match command.upper():
            case "EHLO":
                extensions = ["250-STARTTLS"] if self.server.security == "starttls" else []
                self.send_reply("250-localhost", *extensions, "250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                self.server.credentials = b64decode(arguments[1]).decode().split("\0")[1:]
                self.send_reply(self.server.auth_reply)
            case "RCPT":
                self.send_reply(self.server.recipient_reply)
            case "DATA":
                self.receive_message()
            case "QUIT":
                self.send_reply("221 Closing")
            case _:
                self.send_reply("250 OK")

    def handle(self):
        # A client that rejects the certificate aborts the handshake.
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 localhost")
            while line := self.rfile.readline():
                self.handle_command(*line.decode().split())
        self.request.close()


class FakeSmtpServer(LoopbackServer):
    """`security` takes the values of SMTP_SECURITY."""

    def __init__(self, security="none", tls_context=None):
        super().__init__(SmtpHandler)
        self.security = security
        self.tls_context = tls_context
        self.auth_reply = "235 Accepted"
        self.recipient_reply = "250 OK"
        self.commands = []
        self.credentials = None
        self.messages = []
