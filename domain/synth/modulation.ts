import { getControlValue } from "./controls";
import {
  MAX_MATRIX_SLOTS,
  type ControlId,
  type MatrixSlot,
  type PatchParams,
  type RouteId,
} from "./patchParams";
import { DESTINATIONS, getRouteId, isRouteId } from "./routes";

/** In the control's own unit. */
export type ValueRange = { minValue: number; maxValue: number };

/** Returns the routes whose amount is not 0. The filter's own envelope amount counts as a route. */
export function getActiveRoutes(patch: PatchParams): MatrixSlot[] {
  const filterRoute: MatrixSlot = { source: "env2", dest: "filter.cutoffHz", amount: patch.filter.envAmount };
  return [...patch.mod, filterRoute].filter(({ amount }) => amount !== 0);
}

/** Returns the unclamped range over which modulation moves a control, or undefined when nothing moves it. */
export function getModulationRange(patch: PatchParams, controlId: ControlId): ValueRange | undefined {
  const destination = controlId === "osc2.semitone" ? "osc2.pitch" : controlId;
  const routes = getActiveRoutes(patch).filter(({ dest }) => dest === destination);
  if (!routes[0]) return undefined;

  let minAmount = 0;
  let maxAmount = 0;
  for (const { source, amount } of routes) {
    const amountAtSourceMinimum = source === "lfo" ? -amount : 0;
    minAmount += Math.min(amount, amountAtSourceMinimum);
    maxAmount += Math.max(amount, amountAtSourceMinimum);
  }

  const { depth, depthUnit } = DESTINATIONS[routes[0].dest];
  const value = Number(getControlValue(patch, controlId));
  const applyAmount = (amount: number) =>
    depthUnit === "octaves" ? value * 2 ** (amount * depth) : value + amount * depth;
  return { minValue: applyAmount(minAmount), maxValue: applyAmount(maxAmount) };
}

/** False for a route that is not in the matrix while every slot holds an amount other than 0. */
export function canSetControl(patch: PatchParams, controlId: ControlId): boolean {
  if (!isRouteId(controlId) || patch.mod.length < MAX_MATRIX_SLOTS) return true;
  return patch.mod.some((slot) => slot.amount === 0 || getRouteId(slot) === controlId);
}

export function removeRoute(patch: PatchParams, routeId: RouteId): PatchParams {
  return { ...patch, mod: patch.mod.filter((slot) => getRouteId(slot) !== routeId) };
}
