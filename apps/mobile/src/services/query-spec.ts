import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';

type Plain = string | number | boolean | null;

/** A Firestore query as plain data, so that it can be compared and used as a key. */
export interface QuerySpec {
  /** A collection's path. */
  path: string;
  where?: readonly (readonly [field: string, op: WhereFilterOp, value: Plain | readonly Plain[]])[];
  orderBy?: readonly (readonly [field: string, direction: OrderByDirection])[];
  limit?: number;
}

/** Firestore's full and lite clients each have their own three. */
interface ConstraintMakers<Constraint> {
  where(field: string, op: WhereFilterOp, value: unknown): Constraint;
  orderBy(field: string, direction: OrderByDirection): Constraint;
  limit(count: number): Constraint;
}

export function constraintsOf<Constraint>(
  spec: QuerySpec,
  make: ConstraintMakers<Constraint>,
): Constraint[] {
  return [
    ...(spec.where ?? []).map((filter) => make.where(...filter)),
    ...(spec.orderBy ?? []).map((order) => make.orderBy(...order)),
    ...(spec.limit === undefined ? [] : [make.limit(spec.limit)]),
  ];
}

/** Documents are written by our server or checked by the rules, so their shape is trusted. */
export function recordOf<Doc>(snapshot: { id: string; data(): object }): Doc {
  return { ...snapshot.data(), id: snapshot.id } as Doc;
}
