<resources>
    <string name="app_name">يوميات المحاسبة</string>
</resources>
