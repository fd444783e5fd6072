import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";

function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? "";
  // Each proxy appends the address that it saw. The client can forge the entries before those.
  const forwardedAddresses = context.req.header("x-forwarded-for")?.split(",") ?? [];
  return forwardedAddresses[forwardedAddresses.length - trustedProxyCount]?.trim() ?? socketAddress;
}

/** An IPv6 client controls a whole /64 network, so the network identifies it. */
export function getClientKey(context: Context, trustedProxyCount: number): string {
  const text = getClientAddress(context, trustedProxyCount);
  if (!ipaddr.IPv6.isValid(text)) return text;

  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
