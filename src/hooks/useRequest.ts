import { useMutation } from "@tanstack/react-query";

/** Tracks a request that a tap starts. Offline, it fails at once instead of waiting for a connection. */
export function useRequest<Result, Input = void>(sendRequest: (input: Input) => Promise<Result>) {
  return useMutation({ mutationFn: (input: Input) => sendRequest(input), networkMode: "always" });
}
