body: |+
  
