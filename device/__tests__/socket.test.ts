import { createSocketFactory } from "../socket";

const listeners = {
  onOpen: jest.fn(),
  onMessage: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => {
  global.WebSocket = jest.fn();
});

test.each([
  ["https://raseed.example.com", "wss://raseed.example.com/events"],
  ["https://example.com/raseed/", "wss://example.com/raseed/events"],
  ["http://127.0.0.1:8000", "ws://127.0.0.1:8000/events"],
])("the socket URL for %s is %s", (apiUrl, expectedUrl) => {
  createSocketFactory(apiUrl)("/events", listeners);

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});

test("passes a message's text to onMessage", () => {
  const socket = createSocketFactory("http://127.0.0.1")("/events", listeners);

  socket.onmessage({ data: '{"type":"changed"}' });

  expect(listeners.onMessage).toHaveBeenCalledWith('{"type":"changed"}');
});

test("passes the close code to onClose", () => {
  const socket = createSocketFactory("http://127.0.0.1")("/events", listeners);

  socket.onclose({ code: 4401 });

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});
