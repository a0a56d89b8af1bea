/** The decimal places of a stored percentage. */
export const PERCENT_DIGIT_COUNT = 4

/** Returns `percent` as an integer count of its last decimal place: 8.875 gives 88750. */
export const scalePercent = (percent: number): bigint => BigInt(Math.round(percent * 10 ** PERCENT_DIGIT_COUNT))

/** Returns the quotient, rounded half away from zero. `divisor` is positive. */
export const divideRounded = (dividend: bigint, divisor: bigint): number =>
  Number((2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor))

/** Returns `percent` of `amount` in whole minor units, rounded half away from zero. */
export const calculatePercentage = (amount: number, percent: number): number =>
  divideRounded(BigInt(amount) * scalePercent(percent), scalePercent(100))

/**
 * Splits `amount` in proportion to `weights`, whose sum is positive. Each share is a difference of rounded running
 * totals, so the shares add up to `amount`.
 */
export const prorateAmount = (amount: number, weights: number[]): number[] => {
  const totalWeight = weights.reduce((sum, weight) => sum + BigInt(weight), 0n)
  let runningWeight = 0n
  let allocatedAmount = 0
  return weights.map((weight) => {
    runningWeight += BigInt(weight)
    const share = divideRounded(BigInt(amount) * runningWeight, totalWeight) - allocatedAmount
    allocatedAmount += share
    return share
  })
}
