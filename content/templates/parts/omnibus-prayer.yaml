body: |
  @ Omnibus prayer
  1. **AND FOR SUCH FURTHER OR OTHER ORDERS** as this Honourable Court may deem fit to make in the circumstances.
