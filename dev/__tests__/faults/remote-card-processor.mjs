// A CARD_PROCESSOR_MODULE that forwards each call to the test process, so that both replicas share one processor.
const forwardMethod = (name) => async (input) => {
  const response = await fetch(`${process.env.TEST_PROCESSOR_URL}/${name}`, {
    method: 'POST',
    body: JSON.stringify(input),
  })
  return response.json()
}

export default Object.fromEntries(
  ['createCheckout', 'getCheckoutStatus', 'cancelCheckout', 'createRefund'].map((name) => [name, forwardMethod(name)]),
)
