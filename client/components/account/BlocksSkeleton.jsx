import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

/** The loading state of a screen of stacked cards and fields. Each of `blockClassNames` sizes one of them. */
export function BlocksSkeleton({ label, blockClassNames }) {
  return (
    <Skeleton label={label} className="w-full max-w-content gap-4 self-center px-4 py-2">
      {blockClassNames.map((className, index) => (
        <SkeletonBlock key={index} className={className} />
      ))}
    </Skeleton>
  );
}
