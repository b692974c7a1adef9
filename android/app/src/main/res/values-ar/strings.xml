<resources>
    <string name="app_name">محاسبة النفس</string>
</resources>
