from fairlead.auth.sockets import SocketEvent

SOCKET_EVENTS: list[SocketEvent] = []
