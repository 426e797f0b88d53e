export function SurfaceSync(): null {
  return null;
}
