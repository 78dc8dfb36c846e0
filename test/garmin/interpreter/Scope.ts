import { callValue, type Value } from './values';

/** The variables of a block, or the members of a module or an instance. */
export class Scope {
  readonly members = new Map<string, Value>();
  readonly parent: Scope | null;

  constructor(parent: Scope | null = null) {
    this.parent = parent;
  }

  /** Returns the nearest enclosing scope that declares `name`. */
  findDeclaringScope(name: string): Scope {
    if (this.members.has(name)) return this;
    if (!this.parent) throw new ReferenceError(`Symbol "${name}" is not declared`);
    return this.parent.findDeclaringScope(name);
  }

  getMember(name: string): Value {
    const value = this.members.get(name);
    if (value === undefined) throw new ReferenceError(`Member "${name}" is not declared`);
    return value;
  }

  setMember(name: string, value: Value) {
    if (!this.members.has(name)) throw new ReferenceError(`Member "${name}" is not declared`);
    this.members.set(name, value);
  }

  callMember(name: string, ...args: Value[]) {
    return callValue(this.getMember(name), args);
  }
}

/** Creates a native module or instance. */
export function createScope(members: Record<string, Value>) {
  const scope = new Scope();
  for (const [name, value] of Object.entries(members)) scope.members.set(name, value);
  return scope;
}

export function asScope(value: Value | undefined) {
  if (!(value instanceof Scope)) throw new TypeError('Expected a module or an instance');
  return value;
}
