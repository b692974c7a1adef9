<resources>
    <string name="app_name">Muhasabah Diary</string>
</resources>
