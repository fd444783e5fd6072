import type { ControlDefinition } from "./controlDefinition";
import { getAtPath, setAtPath } from "./objectPaths";
import { isParameterId, PARAMETER_IDS, PARAMETERS } from "./parameters";
import {
  MAX_MATRIX_SLOTS,
  type ControlId,
  type ControlValue,
  type MatrixSlot,
  type PatchParams,
  type RouteId,
} from "./patchParams";
import { getRouteId, isRouteId, ROUTES } from "./routes";

/** The parameters, then every route. The engine identifies a control by its index in this list. */
export const CONTROL_IDS: readonly ControlId[] = [...PARAMETER_IDS, ...(Object.keys(ROUTES) as RouteId[])];

export function isControlId(id: string): id is ControlId {
  return isParameterId(id) || isRouteId(id);
}

export function getControlDefinition(controlId: ControlId): ControlDefinition {
  return isRouteId(controlId) ? ROUTES[controlId] : PARAMETERS[controlId];
}

/** A route that is not in the matrix has the amount 0. */
export function getControlValue(patch: PatchParams, controlId: ControlId): ControlValue {
  if (isRouteId(controlId)) {
    return patch.mod.find((slot) => getRouteId(slot) === controlId)?.amount ?? 0;
  }
  return getAtPath(patch, controlId) as ControlValue;
}

function setRouteAmount(slots: MatrixSlot[], routeId: RouteId, amount: number): MatrixSlot[] {
  const { source, dest } = ROUTES[routeId];
  const existingSlot = slots.find((slot) => getRouteId(slot) === routeId);
  if (!existingSlot && slots.length < MAX_MATRIX_SLOTS) return [...slots, { source, dest, amount }];

  const replacedSlot = existingSlot ?? slots.find((slot) => slot.amount === 0);
  if (!replacedSlot)
    throw new RangeError(`Cannot add ${routeId}: all ${MAX_MATRIX_SLOTS} matrix slots are in use`);
  return slots.map((slot) => (slot === replacedSlot ? { source, dest, amount } : slot));
}

/** Returns a copy of `patch`. A new route takes a free slot, or else a slot whose amount is 0. */
export function setControlValue(patch: PatchParams, controlId: ControlId, value: ControlValue): PatchParams {
  if (isRouteId(controlId)) return { ...patch, mod: setRouteAmount(patch.mod, controlId, Number(value)) };
  return setAtPath(patch, controlId, value) as PatchParams;
}
