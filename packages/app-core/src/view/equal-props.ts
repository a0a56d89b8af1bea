import { replaceEqualDeep } from '@tanstack/react-query'

/** A comparator for `memo`, for view models that a hook builds anew in each render. Functions compare by identity. */
export const arePropsDeeplyEqual = <Props>(previousProps: Props, nextProps: Props): boolean =>
  replaceEqualDeep(previousProps, nextProps) === previousProps
