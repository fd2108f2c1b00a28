<resources>
    <color name="page">#F4F6F8</color>
    <color name="primary">#075E9B</color>
</resources>
