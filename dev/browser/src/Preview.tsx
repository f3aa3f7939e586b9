export function Preview() {
  return <iframe title="Kievit" src={window.location.href} width={390} height={844} />;
}
