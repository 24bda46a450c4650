/** Stands in for SkeletonPlaceholder: the same shapes, without the shimmer. */
export function StaticSkeleton({ children }) {
  return children
}
