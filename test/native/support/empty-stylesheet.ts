// Metro compiles the stylesheet. Under Jest, classes do not become styles.
export {};
