import { createExpoServices } from "../services";

// axios captures both globals when it loads.
jest.mock("axios", () => {
  global.XMLHttpRequest = jest.fn();
  global.FormData = jest.requireActual(
    "react-native/Libraries/Network/FormData",
  ).default;
  return jest.requireActual("axios");
});

function mockRequest() {
  const request = {
    status: 201,
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    onloadend: null,
    send: jest.fn(() => request.onloadend()),
  };
  XMLHttpRequest.mockImplementation(() => request);
  return request;
}

async function uploadPhoto() {
  const { files, httpClient } = createExpoServices("http://127.0.0.1:8000");
  const formData = new FormData();
  formData.append(
    "file",
    files.createUploadPart("document-1.jpg", "image/jpeg"),
  );
  await httpClient.post("/documents", formData);
}

test("an upload reaches React Native as a file part with a name and a type", async () => {
  const request = mockRequest();

  await uploadPhoto();

  const [body] = request.send.mock.lastCall;
  expect(body.getParts()).toMatchObject([
    {
      uri: expect.stringMatching(/^file:.*\/receipts\/document-1\.jpg$/),
      headers: {
        "content-disposition":
          'form-data; name="file"; filename="document-1.jpg"',
        "content-type": "image/jpeg",
      },
    },
  ]);
});

test("an upload leaves Content-Type to React Native, which adds the boundary", async () => {
  const request = mockRequest();

  await uploadPhoto();

  expect(request.setRequestHeader).not.toHaveBeenCalledWith(
    "Content-Type",
    expect.anything(),
  );
});
