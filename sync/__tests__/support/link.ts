import {
  AxiosError,
  CanceledError,
  create,
  getAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from "axios";

import type { Network } from "@/device/network";

/** A request that a link holds, so that a test decides each of its steps. */
export type HeldRequest = {
  /** Method and path, such as "POST /documents". */
  name: string;
  /** Lets the server apply the request, once. Also works after the phone gave up on it. */
  deliverRequest: () => Promise<unknown>;
  deliverResponse: () => Promise<void>;
  replaceResponse: (status: number, data: string) => void;
  dropConnection: () => void;
  reportProgress: (fraction: number) => void;
};

/** The network between one phone and the fake API. */
export function createLink(serverClient: AxiosInstance, network: Network) {
  const serverAdapter = getAdapter(serverClient.defaults.adapter);
  const heldRequests = new Set<HeldRequest>();
  let holdPattern: RegExp | null = null;
  let isConnected = true;

  network.subscribe((isOnline) => {
    isConnected = isOnline;
    if (!isOnline) heldRequests.forEach((request) => request.dropConnection());
  });

  const httpClient = create({
    adapter(config) {
      let request!: HeldRequest;
      let serverResponse: Promise<AxiosResponse> | undefined;

      return new Promise<AxiosResponse>((resolve, reject) => {
        const deliverRequest = () =>
          (serverResponse ??= serverAdapter({ ...config, signal: undefined }));
        request = {
          name: `${config.method!.toUpperCase()} ${config.url}`,
          deliverRequest,
          deliverResponse: () => deliverRequest().then(resolve, reject),
          replaceResponse: (status, data) =>
            resolve({ status, data, statusText: "", headers: {}, config }),
          dropConnection: () =>
            reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK)),
          reportProgress: (progress) =>
            config.onUploadProgress!({
              progress,
              loaded: 1,
              bytes: 1,
              lengthComputable: true,
            }),
        };
        config.signal!.addEventListener!("abort", () =>
          reject(new CanceledError()),
        );
        if (!isConnected || config.signal!.aborted) request.dropConnection();
        else if (holdPattern?.test(request.name)) heldRequests.add(request);
        else void request.deliverResponse();
      }).finally(() => heldRequests.delete(request));
    },
  });

  return {
    httpClient,
    /** Holds each later request whose name matches `pattern`. */
    holdRequests(pattern: RegExp | null) {
      holdPattern = pattern;
    },
    /** Carries requests again, while the phone's system still reports no network. */
    restoreConnection() {
      isConnected = true;
    },
    listHeldRequests: () => [...heldRequests],
  };
}
