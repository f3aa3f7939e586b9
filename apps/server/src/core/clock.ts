/** The one source of the time, so that tests can cross midnight or wait thirty days. */
export class Clock {
  now(): Date {
    return new Date();
  }

  ago(milliseconds: number): Date {
    return new Date(this.now().getTime() - milliseconds);
  }
}
