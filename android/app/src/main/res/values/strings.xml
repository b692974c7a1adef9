<resources>
    <string name="app_name">MuhasabahDiary</string>
</resources>
