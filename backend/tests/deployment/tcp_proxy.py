import asyncio
import threading
from contextlib import contextmanager, suppress

import psycopg

from saygist.database.connections import parse_database_url

BUFFER_BYTES = 65_536


class TcpProxy:
    """Forwards loopback connections. While it is cut, it drops open and new ones alike."""

    def __init__(self, open_upstream):
        self._open_upstream = open_upstream
        self._loop = asyncio.new_event_loop()
        self._writers = set()
        self._is_cut = False

    @contextmanager
    def serve(self):
        """Yields the port."""
        thread = threading.Thread(target=self._loop.run_forever, daemon=True)
        thread.start()
        server = self._run(asyncio.start_server(self._forward_connection, "127.0.0.1", 0))
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            self.cut()
            self._loop.call_soon_threadsafe(server.close)
            self._loop.call_soon_threadsafe(self._loop.stop)
            thread.join()
            self._loop.close()

    def cut(self):
        self._is_cut = True
        self._run(self._drop_connections())

    def restore(self):
        self._is_cut = False

    def _run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def _drop_connections(self):
        while self._writers:
            self._writers.pop().transport.abort()
        await asyncio.gather(*(asyncio.all_tasks() - {asyncio.current_task()}))

    async def _forward_connection(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await self._open_upstream()
        if self._is_cut:
            client_writer.close()
            upstream_writer.close()
            return
        self._writers |= {client_writer, upstream_writer}
        await asyncio.gather(
            self._copy_bytes(client_reader, upstream_writer),
            self._copy_bytes(upstream_reader, client_writer),
        )

    async def _copy_bytes(self, reader, writer):
        with suppress(ConnectionError):  # A reset ends the connection like a close.
            while data := await reader.read(BUFFER_BYTES):
                writer.write(data)
        writer.close()


@contextmanager
def proxy_database(database_url):
    """Yields a proxy, and the URL that reaches the database of `database_url` through it."""
    with psycopg.connect(database_url) as connection:
        host, port, username = connection.info.host, connection.info.port, connection.info.user

    def open_upstream():
        if host.startswith("/"):
            return asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        return asyncio.open_connection(host, port)

    proxy = TcpProxy(open_upstream)
    with proxy.serve() as proxy_port:
        url = parse_database_url(database_url).difference_update_query(["host", "port"])
        url = url.set(host="127.0.0.1", port=proxy_port, username=username)
        yield proxy, url.render_as_string(hide_password=False)
